export default [
  {
    title: "Leaning wall portrait",
    set: "brickLane",
    light: "golden",
    seed: 1,
    things: { wall: { at: [0.4, 0], turn: -62 } },
    camera: { crop: "full", height: "waist" },
    people: [
      {
        who: "nia",
        stance: "leanSide",
        turn: 0,
        touch: ["shoulderL wall.face"],
        left: "hang",
        right: "pocket",
      },
    ],
    body: "Rest one shoulder on the wall and cross your ankles. Outer hand in your pocket, then turn your face back to me.",
    recipe:
      "Stand side-on, a shoe's length from the wall, and tip until your shoulder lands. Cross the outer foot over, toe down. The wall-side arm hangs and the other hand finds a pocket. Chin level, eyes to the lens. Easier: keep both feet flat.",
    expression: "You've been waiting for a friend, and they just came round the corner.",
    capture: "Shoot as the face arrives back at the lens.",
    frame: "Shoot along the wall so that its bricks lead to the face.",
    mistake: "Flattening the whole arm against the wall widens it. Let only the shoulder touch.",
    keywords: "wall, lean, ankles crossed, pocket, outfit, easy",
  },
];

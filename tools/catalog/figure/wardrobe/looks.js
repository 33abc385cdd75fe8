// A look is "top bottom shoes", then any of a jacket, "tucked", and a print for the top.
export const LOOKS = {
  casual: {
    female: [
      "tee jeans sneakers tucked",
      "breton jeans loafers tucked stripes",
      "knit jeans sneakers",
      "rolledShirt jeans sneakers tucked",
      "blouse jeans loafers tucked dots",
      "tee wideTrousers sneakers tucked",
      "breton wideTrousers sneakers tucked",
    ],
    male: [
      "tee jeans sneakers",
      "breton chinos sneakers stripes",
      "knit jeans sneakers",
      "rolledShirt chinos sneakers",
      "rolledShirt jeans boots checks",
      "tee chinos sneakers tucked",
    ],
  },
  smart: {
    female: [
      "tee wideTrousers loafers blazer",
      "blouse wideTrousers loafers tucked",
      "turtleneck wideTrousers boots tucked",
      "shirt chinos loafers tucked pinstripes",
      "turtleneck jeans boots blazer",
    ],
    male: [
      "tee chinos loafers blazer",
      "shirt chinos loafers tucked",
      "turtleneck chinos boots tucked",
      "rolledShirt chinos loafers tucked pinstripes",
      "turtleneck chinos boots blazer",
    ],
  },
  street: {
    female: [
      "tee wideTrousers sneakers denimJacket",
      "knit jeans loafers",
      "rolledShirt wideTrousers sneakers tucked",
      "breton jeans boots tucked stripes",
      "tank wideTrousers sneakers tucked",
      "tee jeans boots blazer",
      "turtleneck jeans boots tucked",
      "tee wideTrousers trainers tucked band",
    ],
    male: [
      "tee chinos sneakers denimJacket",
      "hoodie jeans trainers",
      "tee wideTrousers sneakers tucked",
      "knit chinos boots",
      "turtleneck jeans boots blazer",
      "rolledShirt chinos sneakers",
      "shirt jeans boots checks",
    ],
  },
  cozy: {
    female: [
      "knit joggers none",
      "knit leggings none band",
      "hoodie leggings none",
      "breton wideTrousers none stripes",
      "knit jeans none",
    ],
    male: [
      "knit joggers none",
      "hoodie joggers none",
      "tee joggers none",
      "knit chinos none band",
      "rolledShirt joggers none checks",
    ],
  },
  travel: {
    female: [
      "breton chinos sneakers tucked stripes",
      "rolledShirt wideTrousers sneakers tucked",
      "tee chinos boots denimJacket",
      "knit jeans boots",
      "rolledShirt shorts trainers tucked checks",
    ],
    male: [
      "rolledShirt chinos boots checks",
      "tee chinos trainers denimJacket",
      "knit jeans boots band",
      "rolledShirt shorts trainers",
      "tee chinos sneakers stripes",
    ],
  },
  summer: {
    female: [
      "tank shorts sandals tucked",
      "campShirt shorts sandals tucked leaves",
      "tank wideTrousers sandals tucked",
      "rolledShirt shorts sandals tucked pinstripes",
      "tee shorts sneakers tucked stripes",
    ],
    male: [
      "campShirt shorts sandals leaves",
      "rolledShirt shorts loafers",
      "tee shorts sneakers stripes",
      "campShirt chinos sandals awning",
      "campShirt shorts sneakers flowers",
    ],
  },
  swim: {
    female: [
      "swimsuit none none",
      "swimsuit none none stripes",
      "swimsuit shorts none tucked",
      "swimsuit none none dots",
    ],
    male: [
      "tank swimShorts none",
      "campShirt swimShorts none leaves",
      "tee swimShorts none",
      "tank swimShorts none stripes",
    ],
  },
  sport: {
    female: [
      "sportsTop leggings trainers tucked",
      "tee runningShorts trainers",
      "tank runningShorts trainers tucked",
      "tee leggings trainers band",
      "sportsTop joggers trainers tucked",
    ],
    male: [
      "tee runningShorts trainers",
      "tank runningShorts trainers",
      "tee joggers trainers band",
      "tee runningShorts trainers band",
    ],
  },
  yoga: {
    female: ["sportsTop leggings none tucked", "tank leggings none", "tank joggers none tucked"],
    male: ["tank joggers none", "tee joggers none", "tee runningShorts none"],
  },
  dress: {
    female: [
      "blouse wideTrousers sandals tucked",
      "tank wideTrousers sandals tucked",
      "blouse wideTrousers loafers tucked flowers",
    ],
    male: [
      "rolledShirt chinos loafers tucked",
      "campShirt chinos loafers",
      "rolledShirt chinos loafers pinstripes",
    ],
    skirted: [
      "bodice sundress sandals tucked",
      "bodice sundress sandals tucked flowers",
      "tee sundress sneakers tucked dots",
      "blouse midiSkirt loafers tucked",
      "breton midiSkirt sneakers tucked stripes",
      "blouse sundress sandals tucked leaves",
    ],
  },
};
export const STYLES = Object.keys(LOOKS);

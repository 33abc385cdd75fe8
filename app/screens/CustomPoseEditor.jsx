import ExtraSteps from "../components/shots/ExtraSteps";
import { SectionIntro, TagFields, TextField, TitleField } from "../components/shots/FormFields";
import FormScreen from "../components/shots/FormScreen";
import { useActions, usePose, usePoseImage, useShot, useShotImage } from "../hooks/useStores";
import { formFromPose, formFromShot, poseFromForm } from "../utils/customPoseForm";
import { labelOf, STEP_KEYS } from "../utils/tags";
import { rules } from "../utils/validation";

const STEP_PROMPTS = {
  composition: "Where do they go in the frame?",
  light: "Where does the light come from?",
  body: "What do the feet, hips and hands do?",
  expression: "Where do they look, and how?",
  capture: "When do you press the shutter?",
};

function PoseFields({ picture }) {
  return (
    <>
      <TitleField
        picture={picture}
        pictureLabel="Reference image"
        rule={rules.poseTitle}
        placeholder="Name this pose"
      />
      <TagFields required />

      <SectionIntro title="Five steps" hint="Fill in the ones that help. Camera skips the rest." />
      {STEP_KEYS.map((key) => (
        <TextField
          key={key}
          name={`steps.${key}`}
          label={labelOf(key)}
          placeholder={STEP_PROMPTS[key]}
          rule={rules.step}
          multiline
        />
      ))}

      <ExtraSteps />

      <SectionIntro title="Recipe notes" hint="Optional. What to tell each other before you start." />
      <TextField name="recipePhotographer" label="For the photographer" rule={rules.note} multiline />
      <TextField name="recipeSubject" label="For the subject" rule={rules.note} multiline />
    </>
  );
}

function NewPose({ shotId, navigation }) {
  const shot = useShot(shotId);
  const picture = useShotImage(shot, "thumbnail");
  const { createCustomPose } = useActions();
  if (!shot) return null;
  return (
    <FormScreen
      title="New custom pose"
      defaultValues={formFromShot(shot)}
      onSave={(form) => createCustomPose(shotId, poseFromForm(form))}
      onSaved={({ id }) => navigation.replace("PoseDetail", { poseId: id, poseIds: [id] })}
    >
      <PoseFields picture={picture} />
    </FormScreen>
  );
}

function ExistingPose({ poseId }) {
  const pose = usePose(poseId);
  const picture = usePoseImage(pose, "thumbnail");
  const { editCustomPose } = useActions();
  if (!pose) return null;
  return (
    <FormScreen
      title="Edit custom pose"
      defaultValues={formFromPose(pose)}
      onSave={(form) => editCustomPose(poseId, poseFromForm(form))}
    >
      <PoseFields picture={picture} />
    </FormScreen>
  );
}

export default function CustomPoseEditor({ route, navigation }) {
  const { shotId, poseId } = route.params;
  return poseId ? <ExistingPose poseId={poseId} /> : <NewPose shotId={shotId} navigation={navigation} />;
}

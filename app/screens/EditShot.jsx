import { ChoiceField, TagFields, TitleField, ToggleField } from "../components/shots/FormFields";
import FormScreen from "../components/shots/FormScreen";
import { useActions, useShot, useShotImage } from "../hooks/useStores";
import { SHOT_TYPES } from "../utils/tags";
import { rules, tidyTitle } from "../utils/validation";

export default function EditShot({ route }) {
  const shot = useShot(route.params.shotId);
  const picture = useShotImage(shot, "thumbnail");
  const { editShot } = useActions();
  if (!shot) return null;

  const { title, subject, situation, bodyPosition, shotType, isSelfie } = shot;
  return (
    <FormScreen
      title="Edit shot"
      defaultValues={{ title, subject, situation, bodyPosition, shotType, isSelfie }}
      onSave={(values) => editShot(shot.id, { ...values, title: tidyTitle(values.title) })}
    >
      <TitleField picture={picture} pictureLabel="The shot" rule={rules.shotTitle} placeholder="Untitled" />
      <TagFields />
      <ChoiceField name="shotType" label="Shot type" values={SHOT_TYPES} required />
      <ToggleField name="isSelfie" label="This is a selfie" />
    </FormScreen>
  );
}

import { useFieldArray, useFormContext } from "react-hook-form";
import { colors, sizes } from "../../theme";
import { LIMITS, rules } from "../../utils/validation";
import Button from "../common/Button";
import confirm from "../common/confirm";
import IconButton from "../common/IconButton";
import { Small } from "../common/Text";
import { Tools } from "./ExtraSteps.styles";
import { SectionIntro, TextField } from "./FormFields";

const DELETE_STEP = {
  title: "Delete this step?",
  message: "Its text will be removed.",
  confirmLabel: "Delete step",
};

export default function ExtraSteps() {
  const { getValues } = useFormContext();
  const { fields, append, move, remove } = useFieldArray({ name: "extraSteps" });

  async function deleteStep(index) {
    if (!getValues(`extraSteps.${index}.text`).trim() || (await confirm(DELETE_STEP))) remove(index);
  }

  const tools = (index) => (
    <Tools>
      <IconButton
        icon="arrow-up"
        size={sizes.smallIcon}
        label={`Move extra step ${index + 1} up`}
        disabled={index === 0}
        onPress={() => move(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        size={sizes.smallIcon}
        label={`Move extra step ${index + 1} down`}
        disabled={index === fields.length - 1}
        onPress={() => move(index, index + 1)}
      />
      <IconButton
        icon="trash-outline"
        size={sizes.smallIcon}
        color={colors.destructive}
        label={`Delete extra step ${index + 1}`}
        onPress={() => deleteStep(index)}
      />
    </Tools>
  );

  return (
    <>
      <SectionIntro title="Extra steps" hint="Camera shows these after the five." />
      {fields.map(({ id }, index) => (
        <TextField
          key={id}
          name={`extraSteps.${index}.text`}
          label={`Extra step ${index + 1}`}
          rule={rules.extraStep}
          accessory={tools(index)}
          multiline
        />
      ))}
      {fields.length < LIMITS.extraSteps ? (
        <Button variant="secondary" icon="add" label="Add a step" onPress={() => append({ text: "" })} />
      ) : (
        <Small role="alert">A pose can have at most {LIMITS.extraSteps} extra steps.</Small>
      )}
    </>
  );
}

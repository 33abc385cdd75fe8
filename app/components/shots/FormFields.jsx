import { useController, useFormState } from "react-hook-form";
import { titleOrUntitled } from "../../data/rows";
import { BODY_POSITIONS, labelOf, SITUATIONS, SUBJECTS } from "../../utils/tags";
import ChipRow from "../common/ChipRow";
import Field from "../common/Field";
import { Heading, Small } from "../common/Text";
import Toggle from "../common/Toggle";
import { Beside, Intro, Lead, Picture } from "./FormFields.styles";

/** No maxLength: it would cut pasted text without a word. `rule` explains the limit instead. */
export function TextField({ name, rule, ...props }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name, rules: { validate: rule } });
  return <Field ref={ref} value={value} onChangeText={onChange} error={error?.message} {...props} />;
}

export function ChoiceField({ name, values, ...props }) {
  const { value, onChange } = useController({ name }).field;
  const options = values.map((each) => ({ value: each, label: labelOf(each) }));
  return <ChipRow options={options} value={value} onChange={onChange} testID={`field-${name}`} {...props} />;
}

export function ToggleField({ name, ...props }) {
  const { value, onChange } = useController({ name }).field;
  return <Toggle value={value} onChange={onChange} {...props} />;
}

export function TitleField({ picture, pictureLabel, rule, placeholder }) {
  const { defaultValues, dirtyFields } = useFormState({ name: "title" });
  return (
    <Lead>
      <Picture source={picture} accessibilityLabel={pictureLabel} />
      <Beside>
        <TextField
          name="title"
          label="Title"
          rule={rule}
          placeholder={placeholder}
          // Typing replaces a title that nobody chose.
          selectTextOnFocus={defaultValues.title === titleOrUntitled("") && !dirtyFields.title}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
        />
      </Beside>
    </Lead>
  );
}

export function TagFields({ required }) {
  return (
    <>
      <ChoiceField name="subject" label="Subject" values={SUBJECTS} required={required} />
      <ChoiceField name="situation" label="Situation" values={SITUATIONS} required={required} />
      <ChoiceField name="bodyPosition" label="Body position" values={BODY_POSITIONS} required={required} />
    </>
  );
}

export function SectionIntro({ title, hint }) {
  return (
    <Intro>
      <Heading>{title}</Heading>
      <Small>{hint}</Small>
    </Intro>
  );
}

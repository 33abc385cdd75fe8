import { colors, sizes } from "../../theme";
import { directionsFor } from "../../utils/directions";
import Icon from "../common/Icon";
import { Body, Caption, Heading, Label } from "../common/Text";
import { Fact, Facts, FactValue, NoteCard, NoteTitle, Section, Sections } from "./PoseRecipe.styles";
import StepList from "./StepList";

const SETUP = [
  { key: "lens", label: "Lens", icon: "aperture-outline" },
  { key: "height", label: "Height", icon: "swap-vertical-outline" },
  { key: "distance", label: "Distance", icon: "footsteps-outline" },
];

function Note({ icon, title, text }) {
  if (!text) return null;
  return (
    <NoteCard>
      <NoteTitle>
        <Icon name={icon} size={sizes.smallIcon} color={colors.accent} />
        <Label role="heading">{title}</Label>
      </NoteTitle>
      <Body>{text}</Body>
    </NoteCard>
  );
}

/** Everything there is to read about a pose. A custom pose shows only the parts that were filled in. */
export default function PoseRecipe({ pose }) {
  const steps = directionsFor(pose);
  return (
    <Sections>
      {pose.setup && (
        <Facts>
          {SETUP.map(({ key, label, icon }) => (
            <Fact key={key} accessible>
              <Icon name={icon} size={sizes.smallIcon} color={colors.accent} />
              <Caption maxFontSizeMultiplier={1.5}>{label}</Caption>
              <FactValue>{pose.setup[key]}</FactValue>
            </Fact>
          ))}
        </Facts>
      )}
      <Note icon="camera-outline" title="Photographer" text={pose.recipePhotographer} />
      <Note icon="body-outline" title="Subject" text={pose.recipeSubject} />
      {steps.length > 0 && (
        <Section>
          <Heading>Steps</Heading>
          <StepList steps={steps} />
        </Section>
      )}
      <Note icon="alert-circle-outline" title="Common mistake" text={pose.commonMistake} />
    </Sections>
  );
}

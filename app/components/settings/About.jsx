import { colors } from "../../theme";
import Icon from "../common/Icon";
import { Words } from "../common/Layout";
import { Body, Small } from "../common/Text";
import { Note, Notes } from "./About.styles";

const NOTES = [
  {
    icon: "cloud-offline-outline",
    title: "Works offline, with no tracking",
    text: "No account, no ads and no analytics. The app makes no network calls and collects nothing about you.",
  },
  {
    icon: "phone-portrait-outline",
    title: "Your shots stay on this device",
    text: "An iPhone backup includes them; an Android backup doesn't. Deleting the app deletes them, so save the ones you love to Photos.",
  },
  {
    icon: "brush-outline",
    title: "Credits",
    text: "The figures are built on MakeHuman's body, rig and shapes (CC0). The typeface is Inter (SIL Open Font License) and the icons are Ionicons (MIT).",
  },
];

export default function About() {
  return (
    <Notes>
      {NOTES.map(({ icon, title, text }) => (
        <Note key={title}>
          <Icon name={icon} color={colors.textSecondary} />
          <Words>
            <Body>{title}</Body>
            <Small>{text}</Small>
          </Words>
        </Note>
      ))}
    </Notes>
  );
}

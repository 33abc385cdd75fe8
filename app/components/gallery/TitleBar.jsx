import IconButton from "../common/IconButton";
import { Bar, Name, Subtitle, Words } from "./TitleBar.styles";

/** A centred title over its caption, with the way out (`button`, an IconButton's props) on the left. */
export default function TitleBar({ title, caption, button, idPrefix }) {
  return (
    <Bar>
      <IconButton {...button} />
      <Words>
        <Name testID={`${idPrefix}-title`}>{title}</Name>
        <Subtitle testID={`${idPrefix}-position`}>{caption}</Subtitle>
      </Words>
    </Bar>
  );
}

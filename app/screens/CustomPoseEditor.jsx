import { Screen } from "../components/common/Layout";

export default function CustomPoseEditor() {
  return <Screen />;
}

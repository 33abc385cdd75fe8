import { Screen } from "../components/common/Layout";

export default function ShotDetail() {
  return <Screen />;
}

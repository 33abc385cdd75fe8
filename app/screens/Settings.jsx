import { Screen } from "../components/common/Layout";

export default function Settings() {
  return <Screen />;
}

import { Screen } from "../components/common/Layout";

export default function EditShot() {
  return <Screen />;
}

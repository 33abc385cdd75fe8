import { Screen } from "../components/common/Layout";

export default function Shots() {
  return <Screen />;
}

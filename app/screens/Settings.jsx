import { ScrollView } from "react-native";
import { Column, Screen, TitleRow, Words } from "../components/common/Layout";
import Segments from "../components/common/Segments";
import { Body, Small, TabTitle } from "../components/common/Text";
import Toggle from "../components/common/Toggle";
import About from "../components/settings/About";
import useStorageUsed from "../hooks/useStorageUsed";
import { useActions, useDevices, useSettings } from "../hooks/useStores";
import { COUNTDOWNS, GUIDES, labelOf } from "../utils/tags";
import { ChoiceCard, Rows, SectionTitle, ValueCard } from "./Settings.styles";

const COUNTDOWN_OPTIONS = COUNTDOWNS.map((value) => ({ value, label: value ? `${value} s` : "Off" }));
const GUIDE_OPTIONS = GUIDES.map((value) => ({ value, label: labelOf(value) }));

function Choice(props) {
  return (
    <ChoiceCard>
      <Body>{props.label}</Body>
      <Segments {...props} />
    </ChoiceCard>
  );
}

function StorageUsed() {
  const used = useStorageUsed();
  return (
    <ValueCard accessible>
      <Words>
        <Body>Storage used</Body>
        <Small>Shots and custom poses</Small>
      </Words>
      <Body testID="storage-used">{used}</Body>
    </ValueCard>
  );
}

export default function Settings() {
  const settings = useSettings();
  const { changeSettings, setLocationEnabled } = useActions();
  const { haptics } = useDevices();

  const control = (name, save = (value) => changeSettings({ [name]: value })) => ({
    value: settings[name],
    testID: `setting-${name}`,
    onChange(value) {
      haptics.tap();
      save(value);
    },
  });

  return (
    <Screen>
      <ScrollView>
        <Column>
          <TitleRow>
            <TabTitle>Settings</TabTitle>
          </TitleRow>
          <Rows>
            <SectionTitle $first>New photos</SectionTitle>
            <Toggle
              label="Auto-save to Photos"
              caption="Also copy each new original to your photo library."
              {...control("autoSaveToPhotos")}
            />
            <Toggle
              label="Add location"
              caption="Only on photos taken from now on, and never in a file that you share."
              {...control("locationEnabled", setLocationEnabled)}
            />

            <SectionTitle>Camera</SectionTitle>
            <Choice label="Default countdown" options={COUNTDOWN_OPTIONS} {...control("defaultCountdown")} />
            <Choice label="Default guide" options={GUIDE_OPTIONS} {...control("defaultGuide")} />
            <Toggle
              label="Mirror front camera"
              caption="Save selfies the way you see yourself in a mirror."
              {...control("mirrorFront")}
            />

            <SectionTitle>Storage</SectionTitle>
            <StorageUsed />

            <SectionTitle>About</SectionTitle>
            <About />
          </Rows>
        </Column>
      </ScrollView>
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { showToast } from "../../context/toast";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import Button from "../common/Button";
import confirm from "../common/confirm";
import IconButton from "../common/IconButton";
import { Column, Screen } from "../common/Layout";
import { AboveKeyboard, Fields, FormTitle, Header, Scroller } from "./FormScreen.styles";

const DISCARD = {
  title: "Discard your changes?",
  message: "What you changed here hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

const firstMessage = (errors) => errors.message ?? firstMessage(Object.values(errors).find(Boolean));

// The message under the field may be behind the keyboard.
const explainRefusal = (errors) => showToast({ type: "info", title: `Not saved. ${firstMessage(errors)}` });

/**
 * A form that fills the screen, with Save at the top where the keyboard can't cover it. `onSave` resolves to null
 * on failure, which keeps the form open. Otherwise `onSaved` gets its result, or the screen closes.
 */
export default function FormScreen({ title, defaultValues, onSave, onSaved, children }) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const form = useForm({ defaultValues, mode: "onChange" });
  const stage = useRef("editing");

  useDiscardGuard(form.formState.isDirty, () => stage.current === "saved" || confirm(DISCARD));

  async function save(values) {
    // A double tap would otherwise make two poses.
    if (stage.current !== "editing") return;
    stage.current = "saving";
    const result = await onSave(values);
    stage.current = result ? "saved" : "editing";
    if (!result || !navigation.isFocused()) return;
    if (onSaved) onSaved(result);
    else navigation.goBack();
  }

  return (
    <Screen aria-modal>
      <AboveKeyboard>
        <Column>
          <Header>
            <IconButton icon="close" label="Cancel" onPress={() => navigation.goBack()} />
            <FormTitle numberOfLines={1}>{title}</FormTitle>
            <Button label="Save" onPress={() => form.handleSubmit(save, explainRefusal)()} />
          </Header>
        </Column>
        <Scroller>
          <FormProvider {...form}>
            <Fields $bottom={bottom}>{children}</Fields>
          </FormProvider>
        </Scroller>
      </AboveKeyboard>
    </Screen>
  );
}

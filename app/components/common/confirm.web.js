import { createRoot } from "react-dom/client";
import { Modal } from "react-native";
import Button from "./Button";
import { Choices, Dialog, Shade } from "./confirm.styles";
import { Heading, Small } from "./Text";

// Alert does nothing in a browser, so the question is drawn here, in a root of its own.
export default async function confirm({ title, message, confirmLabel, cancelLabel = "Cancel" }) {
  const root = createRoot(document.createElement("div"));
  const answer = await new Promise((resolve) =>
    root.render(
      <Modal transparent aria-label={title} onRequestClose={() => resolve(false)}>
        {/* Keys stop here, or the arrows would page a viewer behind the question. */}
        <Shade onKeyDown={(event) => event.stopPropagation()}>
          <Dialog>
            <Heading>{title}</Heading>
            <Small>{message}</Small>
            <Choices>
              <Button variant="secondary" label={cancelLabel} onPress={() => resolve(false)} />
              <Button variant="destructive" label={confirmLabel} onPress={() => resolve(true)} />
            </Choices>
          </Dialog>
        </Shade>
      </Modal>,
    ),
  );
  root.unmount();
  return answer;
}

import { useState } from "react";
import { goTo } from "../../hooks/navigation";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Dialog from "../ui/Dialog";
import Notice from "../ui/Notice";

const FORM_NAMES = {
  log: "an entry",
  event: "a change to an entry",
  thought: "a thought check",
  "behaviour-editor": "a behaviour",
  "goal-editor": "a goal",
};

export default function DraftOffer({ draft: { id, form, subjectId }, onDiscard }) {
  const [asking, setAsking] = useState(false);
  const params = { draftId: id, ...(subjectId && { id: subjectId }) };
  return (
    <Notice message={`You were partway through ${FORM_NAMES[form]}.`}>
      <ButtonRow>
        <Button label="Discard" onPress={() => setAsking(true)} />
        <Button kind="primary" label="Continue" onPress={() => goTo(`/${form}`, params)} />
      </ButtonRow>
      {asking && (
        <Dialog title="Discard what you had written?" onCancel={() => setAsking(false)}>
          <Button
            kind="danger"
            label="Discard changes"
            onPress={() => {
              setAsking(false);
              onDiscard(id);
            }}
          />
        </Dialog>
      )}
    </Notice>
  );
}

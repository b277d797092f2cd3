import { useState } from "react";
import { countText, nounFor } from "../../utils/format";
import Button from "./Button";
import Dialog from "./Dialog";

/** Deletes after a confirmation, which asks what to do with any thoughts that are attached. */
export default function DeleteButton({ noun, message, thoughtCount = 0, onDelete }) {
  const [asking, setAsking] = useState(false);
  const thoughts = nounFor(thoughtCount, "thought");
  const aboutThoughts =
    thoughtCount > 0 &&
    `It has ${countText(thoughtCount, "thought")}, which you can keep on the Thoughts tab.`;
  const answer = (label, keepThoughts) => (
    <Button
      kind="danger"
      label={label}
      onPress={() => {
        setAsking(false);
        onDelete({ keepThoughts });
      }}
    />
  );
  return (
    <>
      <Button kind="danger" label={`Delete ${noun}`} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={`Delete this ${noun}?`}
          message={[message, "This cannot be undone.", aboutThoughts].filter(Boolean).join(" ")}
          onCancel={() => setAsking(false)}
        >
          {thoughtCount > 0 && answer(`Delete, keep the ${thoughts}`, true)}
          {answer(thoughtCount > 0 ? `Delete with the ${thoughts}` : "Delete", false)}
        </Dialog>
      )}
    </>
  );
}

import { useState } from "react";
import { useSession } from "../../context/Session";
import useAction from "../../hooks/useAction";
import { InputError } from "../../utils/errors";
import Announcement from "../ui/Announcement";
import Button from "../ui/Button";
import Group from "../ui/Group";
import TextField from "../ui/TextField";

export default function WipeForm({ disabled }) {
  const { wipe } = useSession();
  const action = useAction("The data could not be deleted. Please try again.");
  const [word, setWord] = useState("");

  const submit = () =>
    action.run(() => {
      if (word.trim() !== "DELETE") throw new InputError({ word: "Type DELETE, in capitals." });
      return wipe();
    });

  return (
    <Group>
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        label="Type DELETE to confirm"
        value={word}
        error={action.errors.word}
        onChange={setWord}
      />
      <Announcement message={action.failure} />
      <Button
        kind="danger"
        label="Delete everything"
        busy={action.busy}
        disabled={disabled}
        onPress={submit}
      />
    </Group>
  );
}

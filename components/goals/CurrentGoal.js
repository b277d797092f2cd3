import { useState } from "react";
import { useDatabase } from "../../context/Session";
import useAction from "../../hooks/useAction";
import { endGoal } from "../../storage/goals";
import { dateText, dayText } from "../../utils/format";
import Announcement from "../ui/Announcement";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Dialog from "../ui/Dialog";
import Group from "../ui/Group";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import ThemedText from "../ui/ThemedText";
import GoalProgress from "./GoalProgress";

export default function CurrentGoal({ goal, weeks }) {
  const db = useDatabase();
  const action = useAction();
  const [asking, setAsking] = useState(false);

  function end() {
    setAsking(false);
    action.run(() => endGoal(db, goal.behaviourId));
  }

  return (
    <>
      <Card>
        <GoalProgress goal={goal} />
        <ThemedText variant="caption" tone="muted">
          Started {dateText(goal.startAt)}
        </ThemedText>
        {goal.state === "missed" && (
          <ThemedText>Change rarely runs in a straight line. What you did still counts.</ThemedText>
        )}
      </Card>
      {weeks.length > 0 && (
        <Group title="Slips and setbacks by week">
          <RowGroup>
            {weeks.map(({ number, firstDay, count, target, under }) => (
              <Row
                key={number}
                title={`Week ${number} of ${goal.reductionWeeks}`}
                value={`${count} of ${target} · ${under ? "Under" : "Over"}`}
                detail={`${dayText(firstDay)} to ${dayText(firstDay + 6)}`}
              />
            ))}
          </RowGroup>
        </Group>
      )}
      <Button label="End goal" onPress={() => setAsking(true)} />
      <Announcement message={action.failure} />
      {asking && (
        <Dialog
          title="End this goal?"
          message="Your entries stay as they are."
          onCancel={() => setAsking(false)}
        >
          <Button kind="primary" label="End it" onPress={end} />
        </Dialog>
      )}
    </>
  );
}

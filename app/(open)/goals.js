import { useLocalSearchParams } from "expo-router";
import CurrentGoal from "../../components/goals/CurrentGoal";
import Button from "../../components/ui/Button";
import EmptyNote from "../../components/ui/EmptyNote";
import Group from "../../components/ui/Group";
import Loaded from "../../components/ui/Loaded";
import Page from "../../components/ui/Page";
import Row from "../../components/ui/Row";
import RowGroup from "../../components/ui/RowGroup";
import { goBack, goTo } from "../../hooks/navigation";
import useQuery from "../../hooks/useQuery";
import { readGoals } from "../../storage/overview";
import { dateText } from "../../utils/format";
import { goalTitle } from "../../utils/goalWording";

export default function Goals() {
  const { id } = useLocalSearchParams();
  const query = useQuery((db, now) => readGoals(db, id, now), id);
  return (
    <Loaded query={query}>
      {({ behaviour: { name, goal }, weeks, endedGoals }) => (
        <Page
          title="Goals"
          subtitle={name}
          onBack={goBack}
          footer={
            <Button
              kind="primary"
              label={goal ? "Restart or change" : "Set a goal"}
              onPress={() => goTo("/goal-editor", { id })}
            />
          }
        >
          {goal ? (
            <CurrentGoal goal={goal} weeks={weeks} />
          ) : (
            <EmptyNote
              title="No goal at the moment"
              detail="A goal is optional. Your streak counts either way."
            />
          )}
          {endedGoals.length > 0 && (
            <Group title="Ended">
              <RowGroup>
                {endedGoals.map((ended) => (
                  <Row
                    key={ended.id}
                    title={goalTitle(ended)}
                    detail={`Started ${dateText(ended.startAt)}`}
                  />
                ))}
              </RowGroup>
            </Group>
          )}
        </Page>
      )}
    </Loaded>
  );
}

import { useLocalSearchParams } from "expo-router";
import EventRow from "../../components/events/EventRow";
import Button from "../../components/ui/Button";
import EmptyNote from "../../components/ui/EmptyNote";
import Group from "../../components/ui/Group";
import ListPage from "../../components/ui/ListPage";
import Loaded from "../../components/ui/Loaded";
import Row from "../../components/ui/Row";
import RowGroup from "../../components/ui/RowGroup";
import { goBack, goTo } from "../../hooks/navigation";
import usePagedList from "../../hooks/usePagedList";
import useQuery from "../../hooks/useQuery";
import { listEvents } from "../../storage/events";
import { readStanding } from "../../storage/overview";
import { countText } from "../../utils/format";
import { goalProgressText, goalTitle } from "../../utils/goalWording";

export default function Behaviour() {
  const { id } = useLocalSearchParams();
  const query = useQuery((db, now) => readStanding(db, id, now), id);
  const list = usePagedList((db, page) => listEvents(db, id, page), id);
  return (
    <Loaded query={query}>
      {({ name, streak, goal, archived }) => (
        <ListPage
          title={name}
          subtitle={archived ? "Archived" : `Streak: ${countText(streak, "day")}`}
          onBack={goBack}
          action={
            <Button icon="edit" label="Edit" onPress={() => goTo("/behaviour-editor", { id })} />
          }
          list={list}
          empty={
            <EmptyNote
              title="Nothing logged yet"
              detail="Urges, slips and setbacks will be listed here."
            />
          }
          renderRow={(event) => <EventRow event={event} now={list.now} />}
        >
          <RowGroup>
            <Row
              title="Goals"
              detail={
                goal
                  ? `${goalTitle(goal)} · ${goalProgressText(goal)}`
                  : "Quit, reduce or take a timed reset"
              }
              onPress={() => goTo("/goals", { id })}
            />
          </RowGroup>
          <Group title="History" />
        </ListPage>
      )}
    </Loaded>
  );
}

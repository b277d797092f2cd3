import BehaviourTile from "../../components/behaviour/BehaviourTile";
import Announcement from "../../components/ui/Announcement";
import Button from "../../components/ui/Button";
import EmptyNote from "../../components/ui/EmptyNote";
import ListPage from "../../components/ui/ListPage";
import Row from "../../components/ui/Row";
import RowGroup from "../../components/ui/RowGroup";
import { useDatabase } from "../../context/Session";
import { goBack, goTo } from "../../hooks/navigation";
import useAction from "../../hooks/useAction";
import useQuery from "../../hooks/useQuery";
import { bringBack, listBehaviours } from "../../storage/behaviours";

export default function Archived() {
  const db = useDatabase();
  const query = useQuery(listBehaviours);
  const action = useAction();
  return (
    <ListPage
      title="Archived"
      subtitle="Off Home, with their history kept."
      onBack={goBack}
      list={{ ...query, rows: query.data?.filter((behaviour) => behaviour.archived) }}
      empty={<EmptyNote title="Nothing is archived" />}
      renderRow={(behaviour) => (
        <RowGroup>
          <Row
            title={behaviour.name}
            start={<BehaviourTile behaviour={behaviour} />}
            onPress={() => goTo("/behaviour", { id: behaviour.id })}
          />
          <Button
            kind="quiet"
            label="Bring back"
            aria-label={`Bring back ${behaviour.name}`}
            onPress={() => action.run(() => bringBack(db, behaviour.id))}
          />
        </RowGroup>
      )}
    >
      <Announcement message={action.failure} />
    </ListPage>
  );
}

import KeepACopy from "../../components/data/KeepACopy";
import WipeForm from "../../components/data/WipeForm";
import Group from "../../components/ui/Group";
import Page from "../../components/ui/Page";
import { goBack } from "../../hooks/navigation";
import useExport from "../../hooks/useExport";

export default function DeleteAll() {
  const exporter = useExport();
  return (
    <Page
      title="Delete all data"
      subtitle="Every entry, thought, goal, domain and setting goes, along with your PIN."
      onBack={goBack}
    >
      <KeepACopy exporter={exporter} />
      <Group title="This cannot be undone">
        <WipeForm disabled={exporter.busy} />
      </Group>
    </Page>
  );
}

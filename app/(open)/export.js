import ExportControls, { TOO_LARGE_TO_RESTORE } from "../../components/data/ExportControls";
import RecordCounts from "../../components/data/RecordCounts";
import ReplacedData from "../../components/data/ReplacedData";
import RestoreButton from "../../components/data/RestoreButton";
import RestorePreview from "../../components/data/RestorePreview";
import Loaded from "../../components/ui/Loaded";
import Notice from "../../components/ui/Notice";
import Page from "../../components/ui/Page";
import { MAX_RESTORE_BYTES } from "../../constants/limits";
import { goBack, goHome } from "../../hooks/navigation";
import useExport, { DESTINATIONS } from "../../hooks/useExport";
import useQuery from "../../hooks/useQuery";
import useRestore from "../../hooks/useRestore";
import { readExportSummary, totalOf } from "../../storage/exportSummary";
import { dateRangeText, sizeText } from "../../utils/format";

export default function Export() {
  const query = useQuery(readExportSummary);
  const exporter = useExport();
  const backup = useExport();
  const restore = useRestore(goHome);
  return (
    <Loaded query={query}>
      {({ counts, bytes, firstAt, lastAt }) =>
        restore.contents ? (
          <RestorePreview
            restore={restore}
            confirmLabel={totalOf(counts) > 0 ? "Replace my data" : undefined}
            disabled={backup.busy}
          >
            <ReplacedData counts={counts} exporter={backup} />
          </RestorePreview>
        ) : (
          <Page
            title="Export"
            subtitle="Everything you have logged, as one JSON file."
            onBack={goBack}
            footer={<ExportControls primary exporter={exporter} destinations={DESTINATIONS} />}
          >
            <Notice
              title="The file is not encrypted"
              message="Anyone who has it can read it, so keep it somewhere private. Your PIN is not in it."
            />
            <RecordCounts
              counts={counts}
              facts={{
                Dates: firstAt === null ? "Nothing yet" : dateRangeText(firstAt, lastAt),
                Size: `About ${sizeText(bytes)}`,
              }}
            />
            {bytes > MAX_RESTORE_BYTES && (
              <Notice title="This export is very large" message={TOO_LARGE_TO_RESTORE} />
            )}
            <RestoreButton restore={restore} disabled={exporter.busy} />
          </Page>
        )
      }
    </Loaded>
  );
}

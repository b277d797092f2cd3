import ThoughtCheck from "../../components/thoughts/ThoughtCheck";
import FormRoute from "../../components/ui/FormRoute";
import { loadThoughtCheck } from "../../hooks/useThoughtCheck";

export default function Thought() {
  return <FormRoute load={loadThoughtCheck} Form={ThoughtCheck} />;
}

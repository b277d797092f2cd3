import BehaviourForm from "../../components/behaviour/BehaviourForm";
import FormRoute from "../../components/ui/FormRoute";
import { loadBehaviourForm } from "../../hooks/useBehaviourForm";

export default function BehaviourEditor() {
  return <FormRoute load={loadBehaviourForm} Form={BehaviourForm} />;
}

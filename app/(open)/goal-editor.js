import GoalForm from "../../components/goals/GoalForm";
import FormRoute from "../../components/ui/FormRoute";
import { loadGoalForm } from "../../hooks/useGoalForm";

export default function GoalEditor() {
  return <FormRoute load={loadGoalForm} Form={GoalForm} />;
}

import { Redirect } from "expo-router";
import { useSession } from "../context/Session";

const STAGE_ROUTES = { firstRun: "/first-run", problem: "/cannot-open" };

export default function UnknownLink() {
  const { stage, locked } = useSession();
  return <Redirect href={STAGE_ROUTES[stage] ?? (locked ? "/lock" : "/")} />;
}

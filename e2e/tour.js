// Visits every screen that the browser build has, and calls `atScreen(name)` on each.
import { asExportText, sampleRecords } from "../test/sampleData.js";

export async function tourEveryScreen(app, atScreen) {
  const now = Date.now();
  const month = asExportText(sampleRecords({ events: 260, days: 60, seed: 5, now }), now);
  async function stop(name, words) {
    await app.see(words);
    await atScreen(name);
  }

  await stop("first-run", "It stays on this device");
  await app.choosePin("0042", () => stop("new-pin", "Choose a PIN"));
  await stop("home-empty", "Add your first behaviour");
  await app.openTab("Thoughts");
  await stop("thoughts-empty", "Thoughts you log during urges appear here");
  await app.openTab("Insights");
  await stop("insights-empty", "Log a few urges to see patterns");
  await app.openTab("Home");
  await app.press("Add behaviour");
  await app.type("Name", "W".repeat(40));
  await app.choose("From a setback");
  await app.type("Your own triggers (optional)", "Payday");
  await app.press("Add trigger");
  await stop("behaviour-new", "New behaviour");
  await app.press("Save");
  await stop("home-long-name", "History and goal");

  await app.press("Settings");
  await stop("settings", "not medical care");
  await app.press(/^Delete all data/);
  await stop("delete-all", "Type DELETE to confirm");
  await app.press("Back");
  await app.press(/^Export as JSON/);
  await app.pickFile(month);
  await stop("restore", "This replaces what is here now");
  await app.press("Replace my data");
  await stop("home", "Late snacks");

  await app.press("Log Scrolling");
  await app.tick("Stress");
  await app.type("What were you thinking?", "I always mess up, I'm a failure");
  await stop("log", "You felt the pull");
  await app.press("Save urge");
  await stop("home-saved", "Urge saved.");
  await app.press("Check this thought");
  await stop("thought-patterns", "This might be");
  await app.press("Next");
  await app.type("Evidence for", "I opened it again after lunch.");
  await stop("thought-step", "Step 1 of 3");
  await app.press("Save and close");
  await app.openTab("Thoughts");
  await stop("thoughts", "In progress");
  await app.openTab("Insights");
  await stop("insights", "When urges come");
  await app.openTab("Blocker");
  await stop("blocker", "example-social.test");
  await app.press("Add a domain");
  await app.type("Domain", "https://www.example.com/feed");
  await stop("domain-editor", "Use www.example.com");
  await app.press("Cancel");

  await app.openTab("Home");
  await app.press(/Late snacks\s*History and goal/);
  await stop("history", "Intensity");
  await app.press(/^Urge/);
  await stop("event", "Edit event");
  await app.press("Back");
  await app.press(/^Goals/);
  await stop("goals", "Slips and setbacks by week");
  await app.press("Restart or change");
  await stop("goal-editor", "Times a week now");
  await app.press("Back");
  await app.press("Back");
  await app.press("Edit");
  await app.press("Delete behaviour");
  await stop("delete-behaviour", "Delete this behaviour?");
  await app.press("Cancel");
  await app.press("Archive");
  await app.press("Archived (1)");
  await stop("archived", "Bring back");
  await app.press("Back");
  await app.press("Settings");
  await app.press(/^Export as JSON/);
  await stop("export", "The file is not encrypted");

  await app.press("Back");
  await app.press("Change PIN");
  await stop("change-pin", "Current PIN");

  await app.page.reload();
  await stop("lock", "Enter your PIN");
  // Without its stored data readable, the app shows the last of its screens.
  await app.page.addInitScript(() => (crypto.subtle.decrypt = () => Promise.reject(new Error())));
  await app.page.reload();
  await stop("cannot-open", "Your data could not be unlocked");
}

import Announcement from "./Announcement";
import Card from "./Card";
import ThemedText from "./ThemedText";

/** A message that screen readers announce, with any buttons as children. */
export default function Notice({ title, message, children }) {
  return (
    <Card>
      {title && <ThemedText variant="strong">{title}</ThemedText>}
      {message && <Announcement tone={title ? "muted" : "text"} message={message} />}
      {children}
    </Card>
  );
}

import Announcement from "./Announcement";
import Card from "./Card";
import ThemedText from "./ThemedText";

/** A message with any buttons as children. With `isNews`, screen readers announce it. */
export default function Notice({ title, message, isNews, children }) {
  const tone = title ? "muted" : "text";
  return (
    <Card>
      {title && <ThemedText variant="strong">{title}</ThemedText>}
      {isNews ? (
        <Announcement tone={tone} message={message} />
      ) : (
        <ThemedText tone={tone}>{message}</ThemedText>
      )}
      {children}
    </Card>
  );
}

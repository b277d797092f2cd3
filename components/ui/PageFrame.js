import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTH, SPACE } from "../../constants/theme";
import { themed } from "../../context/theme";

export const pageColumn = { alignSelf: "center", maxWidth: CONTENT_WIDTH, width: "100%" };

/** Keeps a page clear of the system's bars, and its `footer` above the keyboard. */
export default function PageFrame({ inTabs, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs ? 0 : insets.bottom,
  };
  return (
    <View role="main" style={[styles.page, safeArea]}>
      {/* Android draws edge to edge, so it does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {children}
        {footer && (
          <View style={styles.footer}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themed((palette) => ({
  page: { backgroundColor: palette.page, flex: 1 },
  footer: { borderTopColor: palette.hairline, borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: {
    ...pageColumn,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.gap,
  },
}));

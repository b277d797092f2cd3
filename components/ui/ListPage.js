import { FlatList, StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import LoadFailure from "./LoadFailure";
import PageFrame, { pageColumn } from "./PageFrame";
import PageHeading from "./PageHeading";

/** A page for a list of any length. `list` comes from usePagedList; children go above the rows. */
export default function ListPage({ list, renderRow, empty, inTabs, footer, children, ...heading }) {
  return (
    <PageFrame inTabs={inTabs} footer={footer}>
      <FlatList
        contentContainerStyle={styles.content}
        data={list.rows}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(row) => row.id}
        ListEmptyComponent={list.rows && empty}
        ListFooterComponent={list.failed ? <LoadFailure onRetry={list.retry} /> : null}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageHeading {...heading} />
            {children}
          </View>
        }
        onEndReached={list.loadMore}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        windowSize={7}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...pageColumn, padding: SPACE.page },
  header: { gap: SPACE.page, paddingBottom: SPACE.gap },
  row: { paddingBottom: SPACE.gap },
});

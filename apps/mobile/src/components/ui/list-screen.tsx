import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import type { QueryProgress } from './query-view'
import type { ScreenFrameProps } from './screen-parts'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/colors'
import { radius, space } from '@/theme/scales'
import { Button } from './button'
import { Gutter } from './page'
import { QueryView } from './query-view'
import { ScreenFrame, ScreenTitle } from './screen-parts'
import { useRefresh } from './use-refresh'

interface Paging extends Partial<Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetching' | 'isFetchingNextPage'>> {
  fetchNextPage?: () => Promise<unknown>
}

interface ListScreenProps<Item> extends ScreenFrameProps {
  /** A plain or an infinite query. It gives the list its states, its refresh and its next page. */
  query: QueryProgress<unknown> & Paging
  items: readonly Item[]
  keyOf: (item: Item) => string
  /** The rows are drawn as one card, with hairlines between them. */
  renderItem: (item: Item) => ReactNode
  empty: ReactNode
  timed?: boolean
  /** Shown between the title and the list. */
  children?: ReactNode
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md, paddingBottom: space.lg },
  end: { paddingTop: space.lg, paddingBottom: space.xl },
  row: { borderWidth: 1, borderBottomWidth: 0, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
})

/** A screen whose body is a long list that loads its next page as the end comes near. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactNode {
  const { title, back, action, onRefresh, footer, query, items, keyOf, renderItem, empty, timed, children } = props
  const { t } = useTranslation()
  const colors = useColors()
  const refresh = useRefresh(onRefresh ?? query.refetch)
  const paint: ViewStyle = { backgroundColor: colors.card, borderColor: colors.hairline }
  const loadMore = (): void => void query.fetchNextPage?.()
  return (
    <ScreenFrame back={back} footer={footer}>
      <FlashList
        {...refresh}
        tabIndex={0}
        data={items}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={query.hasNextPage && !query.isFetching && !query.isError ? loadMore : undefined}
        renderItem={({ item, index }) => (
          <Gutter>
            <View style={[styles.row, paint, index === 0 && styles.first, index === items.length - 1 && styles.last]}>
              {renderItem(item)}
            </View>
          </Gutter>
        )}
        ListHeaderComponent={(
          <Gutter style={styles.header}>
            <ScreenTitle title={title} action={action} refresh={refresh} />
            {children}
            <QueryView query={query} timed={timed}>{() => items.length === 0 && empty}</QueryView>
          </Gutter>
        )}
        ListFooterComponent={(
          <Gutter style={styles.end}>
            {query.hasNextPage && (
              <Button variant="outlined" label={t('showMore')} busy={query.isFetchingNextPage} onPress={loadMore} />
            )}
          </Gutter>
        )}
      />
    </ScreenFrame>
  )
}

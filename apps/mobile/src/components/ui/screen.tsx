import type { ReactNode } from 'react'
import type { ScreenFrameProps } from './screen-parts'
import { RefreshControl } from 'react-native'
import { PageScroll } from './page'
import { ScreenFrame, ScreenTitle } from './screen-parts'
import { useRefresh } from './use-refresh'

type ScreenProps = ScreenFrameProps & { children?: ReactNode }

/** A scrolling screen. Its children are spaced 16 apart. */
export function Screen({ title, back, action, onRefresh, footer, children }: ScreenProps): ReactNode {
  const refresh = useRefresh(onRefresh)
  return (
    <ScreenFrame back={back} footer={footer}>
      <PageScroll refreshControl={refresh && <RefreshControl {...refresh} />}>
        <ScreenTitle title={title} action={action} refresh={refresh} />
        {children}
      </PageScroll>
    </ScreenFrame>
  )
}

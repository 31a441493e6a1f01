import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { SECOND } from '../../../../domain/time';
import { Notice } from '../../../components/feedback/Notice';
import { OfflineBanner } from '../../../components/feedback/OfflineBanner';
import { TextTroubleBanner } from '../../../components/feedback/TextTroubleBanner';
import { Screen, type ScreenProps } from '../../../components/layout/Screen';
import { IsBesideContext } from '../../../components/layout/SplitView';
import { useIsOffline } from '../../../store/api/connectivity';
import { useHeardAt } from '../../../store/cache/live';
import type { Loadable } from '../../../store/cache/records';
import { useNow } from '../../../store/device/clock';
import { useKnownMe } from '../../../store/queries/profile';
import { LoadingOrError } from './LoadingOrError';

export interface PageProps extends Omit<ScreenProps, 'hasTabBar'> {
  /** The data on screen, whose age the offline banner gives. */
  shows?: Loadable;
  /** Why the last action was refused. It shows beside the footer's buttons. */
  error?: string;
}

function Banner({ isOffline, shows }: { isOffline: boolean; shows?: Loadable }) {
  const now = useNow(20 * SECOND);
  const heardAt = useHeardAt();
  // What no change has touched is as new as the last news.
  const savedAt = shows?.dataUpdatedAt && Math.max(shows.dataUpdatedAt, shows.isStale || shows.error ? 0 : heardAt);
  return <OfflineBanner isOffline={isOffline} age={savedAt ? now - savedAt : undefined} />;
}

function TextTrouble() {
  const me = useKnownMe();
  const isBeside = useContext(IsBesideContext);
  return me?.textTrouble && !isBeside && <TextTroubleBanner {...me.textTrouble} isAdmin={me.role === 'admin'} />;
}

/** A screen that says when it is offline or out of date, and tells staff when texts are failing. */
export function Page({ shows, error, top, footer, ...screen }: PageProps) {
  const isOffline = useIsOffline();
  const isStale = shows?.data !== undefined && shows.error !== null && shows.error.code !== 'offline';
  return (
    <Screen
      {...screen}
      hasTabBar={useContext(BottomTabBarHeightContext) !== undefined}
      top={
        <>
          {top}
          {isOffline || isStale ? <Banner isOffline={isOffline} shows={shows} /> : <TextTrouble />}
        </>
      }
      footer={
        (footer || error) && (
          <>
            <Notice message={error} />
            {footer}
          </>
        )
      }
    />
  );
}

/** The whole page, while its data is missing. */
export function LoadingPage({ on }: { on: Loadable }) {
  return (
    <Page>
      <LoadingOrError on={on} />
    </Page>
  );
}

import { createContext, useContext } from 'react';
import { useSheet } from '../../hooks/useSheet';
import { ContentMenu } from './ContentMenu';
import { MemberSheet } from './MemberSheet';
import { ReportSheet } from './ReportSheet';

const ContentActionsContext = createContext(null);

/** Returns `{ openMember(userId), openMenu(content) }`. `content` includes its `contentType`. */
export function useContentActions() {
  return useContext(ContentActionsContext);
}

/** Holds one set of sheets for a whole list, because a list recycles its rows. */
export function ContentActionsProvider({ onPostDeleted, children }) {
  const memberSheet = useSheet();
  const menuSheet = useSheet();
  const reportSheet = useSheet();

  return (
    <ContentActionsContext value={{ openMember: memberSheet.open, openMenu: menuSheet.open }}>
      {children}
      <MemberSheet sheet={memberSheet} />
      {menuSheet.subject && (
        <ContentMenu sheet={menuSheet} onReport={reportSheet.open} onPostDeleted={onPostDeleted} />
      )}
      {reportSheet.subject && <ReportSheet sheet={reportSheet} />}
    </ContentActionsContext>
  );
}

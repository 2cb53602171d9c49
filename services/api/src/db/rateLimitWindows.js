/** Counts one `action` in the user's open window, or in a new one, and returns the new count. */
export async function incrementActionCount(db, { userId, action, now, newWindowEndsAt }) {
  const { rows } = await db.raw(
    `insert into rate_limit_windows as stored (user_id, action, action_count, ends_at)
     values (:userId, :action, 1, :newWindowEndsAt)
     on conflict (user_id, action) do update set
       action_count = case when stored.ends_at > :now then stored.action_count + 1 else 1 end,
       ends_at = case when stored.ends_at > :now then stored.ends_at else excluded.ends_at end
     returning action_count`,
    { userId, action, now, newWindowEndsAt },
  );
  return rows[0].actionCount;
}

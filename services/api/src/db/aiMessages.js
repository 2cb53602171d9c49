// An exchange is a user message joined to its reply. It has the id of the user message.

function selectExchanges(db, userId) {
  return db('aiMessages as questions')
    .join('aiMessages as replies', {
      'replies.userId': 'questions.userId',
      'replies.replyToId': 'questions.id',
    })
    .where('questions.userId', userId)
    .select(
      'questions.id',
      'questions.sequence',
      'questions.createdAt',
      'questions.content as question',
      'replies.content as reply',
      'replies.sources',
      'replies.isStopped',
    );
}

export function findExchange(db, { userId, id }) {
  return selectExchanges(db, userId).where('questions.id', id).first();
}

/** Returns a query for the user's exchanges before `cursor`, newest first. */
export function buildExchangeQuery(db, { userId, cursor }) {
  const query = selectExchanges(db, userId).orderBy('questions.sequence', 'desc');
  return cursor ? query.where('questions.sequence', '<', cursor) : query;
}

export async function insertExchanges(db, userId, exchanges) {
  const rows = exchanges.flatMap(({ id, question, reply, sources, isStopped, createdAt }) => [
    { userId, id, role: 'user', content: question, createdAt },
    {
      userId,
      role: 'assistant',
      replyToId: id,
      content: reply,
      sources: JSON.stringify(sources),
      isStopped,
      createdAt,
    },
  ]);
  await db('aiMessages').insert(rows);
}

export function listMessages(db, userId) {
  return db('aiMessages')
    .where({ userId })
    .orderBy('sequence')
    .select('role', 'content', 'sources', 'createdAt');
}

export async function deleteMessages(db, userId) {
  await db('aiMessages').where({ userId }).delete();
}

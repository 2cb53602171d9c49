import { userSchema } from '../schemas/user.js';
import { serializeUser } from '../services/users.js';

export default async function registerMeRoutes(app) {
  app.get('/me', {
    schema: {
      operationId: 'getCurrentUser',
      summary: 'Read the signed-in user',
      response: { 200: userSchema },
    },
    handler: async ({ user }) => serializeUser(user),
  });
}

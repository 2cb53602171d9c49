import { loadDatabaseUrl } from '../src/config.js';
import { connectDatabase } from '../src/db/connection.js';
import { grantStaffRole } from '../src/services/staff.js';
import { exitWithStartupError } from '../src/startup.js';

try {
  const [email, ...extraArguments] = process.argv.slice(2);
  if (!email || extraArguments.length > 0) throw new Error('Usage: npm run grant-staff -- <email>');

  const db = connectDatabase(loadDatabaseUrl(process.env));
  await grantStaffRole(db, email);
  await db.destroy();
  console.log(`Granted the staff role to ${email}.`);
} catch (error) {
  exitWithStartupError(error);
}

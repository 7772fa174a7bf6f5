import { defineDataScenes } from '../scene';

defineDataScenes('settings', {
  request: 'GET /me',
  async arrangeFilled(server) {
    const { session } = await server.createAccount();
    return { session, link: 'settings' };
  },
});

export const CLIENT_BODY = {
  name: 'Sample Foods',
  contactName: 'Li Ming',
  contactPhone: '13800000000',
  address: '18 Lake Road',
};

/** Sends the request at once, which supertest otherwise does only when it is awaited. */
export async function postClient(server, user, headers = {}) {
  return server.requestAs(user).post('/clients').set(headers).send(CLIENT_BODY);
}

export function requestSignInCode(server, user) {
  return server.requestAs().post('/auth/code').send({ email: user.email });
}

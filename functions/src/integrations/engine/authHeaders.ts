export function buildBearerHeader(token: string) {
  return {Authorization: `Bearer ${token}`};
}

export function buildBasicHeader(username: string, password: string) {
  return {Authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`};
}

import type { RequestHandler } from 'express';

/** Matches `192.0.2.1:443`, `[2001:db8::1]:443` and `[2001:db8::1]`. */
const ADDRESS_WITH_PORT = /^(?:([\d.]+):\d+|\[([^\]]+)\](?::\d+)?)$/;

/** Some load balancers append ports. Express then recognizes neither clients nor trusted proxies. */
export const removeForwardedPorts: RequestHandler = (request, _response, next) => {
  request.headers['x-forwarded-for'] = request
    .get('X-Forwarded-For')
    ?.split(',')
    .map((entry) => entry.trim().replace(ADDRESS_WITH_PORT, '$1$2'))
    .join(',');
  next();
};

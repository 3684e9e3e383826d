import {json} from 'node:stream/consumers';

const listCaseLocations = database =>
  database('cases').select('borrowerName', {
    lat: 'expectedLat',
    lng: 'expectedLng',
  });

/** Returns a request handler that serves the control panel's routes, and passes the rest to `app`. */
export const createPanelHandler = ({app, database, switches}) => {
  const routes = {
    'GET /dev/case-locations': () => listCaseLocations(database),
    'GET /dev/switches': () => switches,
    'PATCH /dev/switches': async request =>
      Object.assign(switches, await json(request)),
  };

  return async (request, response) => {
    const route = routes[`${request.method} ${request.url}`];
    if (!route) {
      app(request, response);
      return;
    }
    try {
      const body = JSON.stringify(await route(request));
      response.writeHead(200, {'Content-Type': 'application/json'}).end(body);
    } catch (error) {
      response.writeHead(500).end(error.message);
    }
  };
};

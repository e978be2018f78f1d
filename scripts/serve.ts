import { serveSite } from './static-server';

const [site = 'dist', port = '8080'] = process.argv.slice(2);

void serveSite(site, Number(port)).then(({ url }) => console.log(`Serving ${site} at ${url}`));

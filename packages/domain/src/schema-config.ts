import { configure } from 'arktype/config';

// Compiling validators costs a phone more at start-up than it ever wins back.
configure({ jitless: true });

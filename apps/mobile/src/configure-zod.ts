import { config } from "zod";

// zod compiles parsers with `new Function`, which the content security policy forbids. A schema
// reads this option when it is created, so the entry point imports this module first.
config({ jitless: true });

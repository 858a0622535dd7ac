/** A Mass on the previous evening fulfils the obligation (can. 1248 §1). 16:00 is its safe start. */
export const EVE_START_TIME = '16:00';

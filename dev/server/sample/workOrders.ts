export function sampleWorkOrders() {}

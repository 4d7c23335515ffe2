export const describeCar = ({ carModel, color, plate }) => `${carModel}, ${color} · ${plate}`;

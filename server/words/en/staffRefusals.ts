/** What only staff and admins can be told. */
export const staffRefusals = {
  chooseHydrant: 'Choose a hydrant.',
  crew: {
    missing: (hasTanker: boolean, hasDriver: boolean) =>
      `Choose ${[!hasTanker && 'a tanker', !hasDriver && 'a driver'].filter(Boolean).join(' and ')} first.`,
    foreignTanker: "That tanker is not in this hydrant's fleet.",
    foreignDriver: "That driver is not in this hydrant's fleet.",
    inactiveTanker: (plate: string) => `Tanker ${plate} is deactivated. Choose another.`,
    inactiveDriver: (name: string) => `${name} is deactivated. Choose another driver.`,
    wrongSize: (plate: string, holds: string, booked: string) =>
      `Tanker ${plate} holds ${holds}, but ${booked} were booked.`,
    sent: (driver: string | null, plate: string | null) => `${driver} in tanker ${plate}`,
  },
  fleet: {
    emptyPlate: 'A number plate has letters or digits.',
    samePlate: 'A tanker with this number plate is already in the fleet.',
    sameDriver: 'A driver with this name and number is already in the fleet.',
  },
};

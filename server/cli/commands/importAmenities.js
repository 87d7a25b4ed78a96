export default function importAmenitiesCommands(_program) {}

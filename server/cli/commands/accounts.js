export default function accountsCommands(_program) {}

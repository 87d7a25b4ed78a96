export default function backupCommands(_program) {}

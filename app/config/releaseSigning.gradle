// Signs a release with the keystore in the build settings. They are read as Gradle starts, so no
// password is written into the generated project.
def settingsJson = providers.exec {
    workingDir rootDir.parentFile
    commandLine "node", "--print", "JSON.stringify(require('./config/buildSettings').readBuildSettings().android)"
}.standardOutput.asBytes.get()
def keystore = new groovy.json.JsonSlurper().parse(settingsJson, "UTF-8").keystore

if (keystore) {
    def signing = android.signingConfigs.create("release")
    signing.storeFile = file(keystore.file)
    signing.storePassword = keystore.password
    signing.keyAlias = keystore.keyAlias
    signing.keyPassword = keystore.keyPassword
    android.buildTypes.release.signingConfig = signing
} else {
    def releaseTasks = ["assemble", "bundle", "package"].collect { "${project.path}:${it}Release".toString() }
    gradle.taskGraph.whenReady { graph ->
        if (releaseTasks.any { graph.hasTask(it) }) {
            throw new GradleException("A release build needs ANDROID_KEYSTORE_FILE, ANDROID_KEYSTORE_PASSWORD and ANDROID_KEY_ALIAS, in app/.env or the environment.")
        }
    }
}

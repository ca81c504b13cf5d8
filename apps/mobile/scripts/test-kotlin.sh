#!/usr/bin/env bash
# Compiles the Android-free Kotlin core with its tests, and runs them. Arguments go to the JUnit console launcher.
# JAR_DIRECTORY holds the JUnit 5 and Gson jars, under the names that Debian gives them.
set -euo pipefail

mobile_directory="$(cd "$(dirname "$0")/.." && pwd)"
source_directory="$mobile_directory/modules/alarm-clock/android/src"
jar_directory="${JAR_DIRECTORY:-/usr/share/java}"
java_command="${JAVA_HOME:+$JAVA_HOME/bin/}java"

if ! command -v kotlinc >/dev/null; then
  echo "kotlinc is not on PATH. docs/android.md lists the prerequisites of the Kotlin tests." >&2
  exit 1
fi

class_path=""
for jar_name in gson apiguardian-api opentest4j opentest4j-reporting-{events,schema} picocli \
  junit-jupiter-{api,engine} junit-platform-{commons,console,engine,launcher,reporting}; do
  jar_path="$jar_directory/$jar_name.jar"
  if [[ ! -f "$jar_path" ]]; then
    echo "$jar_path does not exist. Install junit5 and libgoogle-gson-java, or set JAR_DIRECTORY." >&2
    exit 1
  fi
  class_path+="${class_path:+:}$jar_path"
done

output_directory="$(mktemp -d)"
trap 'rm -rf "$output_directory"' EXIT
test_jar="$output_directory/tests.jar"

# Kotlin 2.2 is React Native's version, and the Java 8 library is the closest match to Android API 28.
kotlinc -Werror -language-version 2.2 -api-version 2.2 -Xjdk-release=1.8 -include-runtime \
  -classpath "$class_path" -d "$test_jar" \
  "$source_directory/main/java/expo/modules/alarmclock/core" "$source_directory/test/java"

"$java_command" -Dfile.encoding=UTF-8 -DfixtureDirectory="$mobile_directory/test/fixtures" \
  -classpath "$class_path:$test_jar" org.junit.platform.console.ConsoleLauncher \
  --scan-class-path "$test_jar" --fail-if-no-tests --disable-banner --details summary "$@"

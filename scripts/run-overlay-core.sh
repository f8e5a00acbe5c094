#!/usr/bin/env bash
# Compiles overlay/core for the JVM, without the Android SDK, and runs its tests or its benchmark.
# Requires kotlinc and java on PATH. JUNIT_CLASSPATH lists the JUnit 4 and Hamcrest jars.
set -euo pipefail
cd "$(dirname "$0")/.."

readonly package_name=com.glidecue.overlay.core
readonly source_directory=android/app/src/main/java/${package_name//.//}
readonly test_directory=android/app/src/test/java/${package_name//.//}
readonly junit_classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}
readonly mode=${1:-}
readonly output_jar=build/overlay-core/$mode.jar
readonly runtime_classpath=$output_jar:android/app/src/test/resources:$junit_classpath

compile_sources() {
  if ! command -v kotlinc >/dev/null; then
    echo 'kotlinc is not on PATH; install Kotlin 2.1 or later.' >&2
    exit 1
  fi
  kotlinc -Werror -include-runtime -classpath "$junit_classpath" -d "$output_jar" \
    "$source_directory" "$test_directory" "$@"
}

case $mode in
  test)
    compile_sources
    test_classes=()
    for test_file in "$test_directory"/*Test.kt; do
      test_classes+=("$package_name.$(basename "$test_file" .kt)")
    done
    java -classpath "$runtime_classpath" org.junit.runner.JUnitCore "${test_classes[@]}"
    ;;
  benchmark)
    compile_sources benchmarks/overlay
    java -Djava.awt.headless=true -classpath "$runtime_classpath" com.glidecue.overlay.benchmark.LayoutBenchmarkKt
    ;;
  *)
    echo "Usage: $0 test|benchmark" >&2
    exit 2
    ;;
esac

<resources>
    <color name="bootsplash_background">#1b1c24</color>
    <color name="cinnabar">#ae2f1c</color>
</resources>
